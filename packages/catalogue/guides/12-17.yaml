- band: 12-17
  area: communication
  notice: One pointing finger can mean "look", "what's that?" or "I want it". Your child may have a few words that only the family can make out. Signs and animal noises count as words too.
  ways:
    - Follow their point and name what is at the end of it.
    - If they say "nana", reply "Yes, banana!" There is no need to ask them to say it again.
    - Hold up two things, name each and wait for them to pick.
  activityIds: [good-morning-weather, whos-got-a-tail, the-arm-gate]

- band: 12-17
  area: personal
  notice: Your child may march off to explore, then hurry back to touch your knee. They may hold out a toy to show you, with no plan to let go of it. Being stopped from doing something can bring a sudden storm.
  ways:
    - Tell them before you wipe their face or lift them up, and give them a moment.
    - When something has to be taken away, say that they are cross and offer a swap.
    - Let them keep a special toy close at times that they find hard, such as goodbyes.
  activityIds: [your-turn-to-vanish, family-under-the-bowls, toy-in-a-sock]

- band: 12-17
  area: physical
  notice: Your child may sidle along the furniture, take a few steps or still find crawling quicker. Each child has their own pace. Their hands are learning to let go on purpose, so things get posted, placed and thrown.
  ways:
    - Leave toys along the edge of the sofa, to give them a reason to travel.
    - Weigh down a washing basket with towels, and steady it while they push.
    - Give them their own spoon at meals, even if most of the food goes in by hand.
  activityIds: [one-on-top, chair-tunnel, the-long-sock-tug]

- band: 12-17
  area: literacy
  notice: Your child may bring you a book and back into your lap with it. They may jab at the same picture each time, waiting for you to say its name. Upside down is as good as the right way up.
  ways:
    - Read the favourite again. Knowing what is coming is half the fun.
    - Let them turn the pages, and talk about wherever they land.
    - When they point to a shoe or a cup in a book, touch the real one too.
  activityIds: [out-of-the-book, the-uh-oh-story, your-turn-to-read]

- band: 12-17
  area: maths
  notice: Your child may fill a tub, tip it out and start again. They may try hard to push a big thing into a small hole. Getting it wrong is how they find out about size and shape.
  ways:
    - Let them drop socks into the washing basket, and say "full" and "empty" as it happens.
    - When something won't fit, say "too big" and wait before you help.
    - Point out the twos as you dress them. Two feet need two socks.
  activityIds: [one-in-every-hollow, three-two-one-all-gone, lid-off-lid-on]

- band: 12-17
  area: world
  notice: Your child is learning what things are for, and may hold a brush to their hair or a shoe to your foot. Doors, wheels and switches get tried over and over. Outside, one pigeon can be the best part of the trip.
  ways:
    - Fill one low cupboard with plastic tubs that they are always allowed to explore.
    - Show a photo of someone just before you visit them, and say their name.
    - Go out in different kinds of weather, and stop to feel the wind or the drizzle.
  activityIds: [duck-watch, wheel-spinner, pick-the-right-towel]

- band: 12-17
  area: arts
  notice: Your child may dance with bent knees while holding on to the sofa. A chunky crayon may be banged down to make dots, then swept from side to side. You may catch a first bit of pretending, such as a sip from an empty cup.
  ways:
    - Draw on a flattened box on the floor, as it won't slide or crumple. Stay close to keep crayons out of mouths.
    - Copy their dance moves, and let them see you do it.
    - If they offer you a taste of nothing, smack your lips and ask for more.
  activityIds: [crayon-conversation, a-sip-of-nothing, cobbler-cobbler]
