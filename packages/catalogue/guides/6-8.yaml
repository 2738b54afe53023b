- band: 6-8
  area: communication
  notice: Coos may be turning into strings of sound, like "ba-ba-ba". Your baby may look round at their name, or shout to bring you back. A reach or a turned head is a message as well.
  ways:
    - Copy their babble, then change one sound and see what they make of it.
    - Look at what they are looking at, and give it one clear name.
    - Use the same action with an everyday word, such as a wave for "bye" or open hands for "all gone".
  activityIds: [was-that-my-name, watch-me-moo, wriggle-for-more]

- band: 6-8
  area: personal
  notice: Your baby knows who their people are, and may give a new face a long, serious look. They may cry when you leave the room, even for a moment. Wanting you near is a sign of how much you matter.
  ways:
    - Keep talking when you step out of sight, so that they know you are still there.
    - Ask visitors to say hello from a little way off, and let your baby set the pace.
    - Once they are eating, sit and eat with them. Take a shut mouth to mean "no, thank you".
  activityIds: [uncover-me, giggle-hunt, glad-face-surprised-face]

- band: 6-8
  area: physical
  notice: Your baby may roll, spin on their tummy or sit for a moment before tipping over. Some set off backwards first. Toys get raked in, passed from hand to hand and tasted.
  ways:
    - Lie on the floor and look at it from their height. Clear away anything small enough to swallow.
    - Put a toy a little to one side, so that they have to lean or turn for it.
    - Let them practise sitting between your legs, where every topple has a soft landing.
  activityIds: [sitting-nest, roll-to-me, toe-catch]

- band: 6-8
  area: literacy
  notice: A book is something to bang, chew and flap open and shut. In between, your baby may pat a picture or look up at your funny voice. All of this is getting to know books.
  ways:
    - Give them a cloth book to hold while you read from another.
    - Skip the printed words if you like, and just name one thing on each page.
    - Share a book at the same point each evening, cuddled up in the same spot.
  activityIds: [a-book-to-wrestle, pat-the-animal, page-flipper]

- band: 6-8
  area: maths
  notice: With a toy in one hand, your baby may stare at a second as if working out what to do. They may open their arms wide for a big thing and use one hand for a small one. Amount and size are things that they feel.
  ways:
    - Hand over one baby spoon and then another, saying "one" and "two".
    - Use "more" and "all gone" at feeds, just as each one happens.
    - Put a large plastic bowl and a beaker side by side, and let them work out how to hold each.
  activityIds: [one-too-many, big-lid-little-lid, two-taps-three-taps]

- band: 6-8
  area: world
  notice: Your baby may put each new thing through the same tests of shake, bang and chew. They may lean over to see where a dropped toy went. Animals and other children can hold their gaze for ages.
  ways:
    - Offer two or three clean things that feel different, such as a wooden spatula and a metal bowl. Stay close while they explore.
    - When something falls, look for it together before you pick it up.
    - Stop the buggy when a dog or a bus goes by, and crouch down to watch with them.
  activityIds: [teddys-feet-are-showing, what-our-home-is-made-of, ball-goes-by]

- band: 6-8
  area: arts
  notice: Your baby may slap a tray for the joy of the noise, or jiggle when a known song starts. A blob of dinner may get spread about with great care. These are their first goes at music and painting.
  ways:
    - When they bang, bang along at their speed, and stop when they stop.
    - Let them smear the last of a food they have eaten before across the high chair tray.
    - Sing a favourite song in a deep voice and then a tiny one, and watch their face.
  activityIds: [wet-hand-pictures, saucepan-and-spoon, sing-my-note]
