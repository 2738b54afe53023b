- band: 24-35
  area: communication
  notice: Words may be joining up, as in "more juice" or "me do it". Your child may ask what everything is, and trip over sounds in their hurry. When they are busy, they may truly not hear you.
  ways:
    - Say their name and get down to their level before you ask them to do something.
    - If they say "I falled", reply "Oh, you fell", and carry on with the chat.
    - At bedtime, go over two things that you did today, and leave gaps for them to fill.
  activityIds: [in-on-or-under, where-are-they-off-to, heads-and-toes-for-teddy]

- band: 24-35
  area: personal
  notice: Your child may insist on doing it all alone, then fall apart when the sock won't go on. They may stare at a crying child, or bring them a toy. Waiting and taking turns are hard, and need a grown-up close by.
  ways:
    - Warn them before a change. "One more slide, then home."
    - Name the feeling and keep the limit. "You're angry. I won't let you hit."
    - Start getting ready five minutes early, so that there is time for them to try their own shoes.
  activityIds: [the-coat-flip, stamp-it-out-hug-it-in, dance-till-the-song-stops]

- band: 24-35
  area: physical
  notice: Your child may run everywhere, and find stopping harder than starting. They may work at jumping for weeks before both feet leave the ground. Their wrists are getting the hang of twisting lids and turning handles.
  ways:
    - Find somewhere each day where they can run flat out, well away from traffic.
    - Hold a hand while they walk along a low log or jump off a bottom step.
    - Let them tear lettuce, mash potato that has cooled or pour from a small jug.
  activityIds: [goal-between-the-jumpers, over-under-round-and-home, popping-toast]

- band: 24-35
  area: literacy
  notice: Your child may "read" to a toy in a voice that sounds a lot like yours. They may chant the repeated line of a story, or know a shop by its sign. A scribble may now come with a meaning, such as "That's Nana".
  ways:
    - Pick stories with a line that keeps coming back, and say it together.
    - Write their name on their pictures while they watch, and tell them what it says.
    - Let them choose at the library, even if it is the same digger book again.
  activityIds: [the-enormous-turnip, the-upside-down-reader, the-spoons-go-out]

- band: 24-35
  area: maths
  notice: Your child may count "one, two, five, eight" with great pride. They may line toys up across the floor, and know at once who got the bigger piece. Saying numbers comes well before knowing how many.
  ways:
    - Name small amounts without counting them. "Two ducks! Three buses!"
    - Ask them to fetch two of something, and look together at what they bring.
    - Let them carry a bit of the shopping, and talk about heavy and light.
  activityIds: [lonely-socks, round-things-tour, back-in-its-outline]

- band: 24-35
  area: world
  notice: Your child may love photos of the family, and be puzzled that the baby in them is them. They may want to touch every puddle, snail and stick. They may also point out, loudly, the ways in which people differ.
  ways:
    - Answer remarks about people simply and kindly. "Yes, she uses a wheelchair to get about."
    - Say hello to the same tree on your usual walk, and see what has changed.
    - Give them a small part in getting ready for a family meal or festival, and say who it is for.
  activityIds: [when-you-were-tiny, who-lives-under-here, you-lead-the-way-home]

- band: 24-35
  area: arts
  notice: One thing can now stand for another, so a box is a boat and a brick is a phone. Your child may act out tea time or bedtime again and again. With paint, they may keep mixing until it is all brown, and be very pleased.
  ways:
    - Keep a big empty box for a few days, and let them decide what it is.
    - Take the part that they give you in a game, and ask what you should do.
    - Put out just two colours of children's paint, and watch together as a third turns up.
  activityIds: [dining-chair-bus, lullaby-for-teddy, little-seed-tall-flower]
