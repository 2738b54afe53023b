- band: 0-2
  area: communication
  notice: Your baby may go still when you speak, or turn a little towards a voice they know. Crying is how they tell you most things for now. Small gurgles and coos may start to slip in between.
  ways:
    - Talk through each nappy change in the language that feels most like home.
    - When your baby makes a sound, make it back. Then count to ten in your head, as a reply takes a long time to get ready.
    - Say what you think a cry means while you help, such as "You sound hungry. Milk is coming."
  activityIds: [milk-time-pauses, voice-on-the-move, little-mouth-shapes]

- band: 0-2
  area: personal
  notice: Your baby may settle best against someone whose smell and voice they know. They may gaze at your face, then look away or yawn when they need a rest. One day a look may turn into a smile.
  ways:
    - Pick your baby up when they want you. Cuddles won't spoil them.
    - When they turn away, go quiet and let them choose when to look back.
    - On a hard day, lay them on their back in their safe sleeping place and take a few minutes to breathe. Ask someone for a hand if you can.
  activityIds: [hello-face, ready-for-a-lift, the-humming-chest]

- band: 0-2
  area: physical
  notice: Arms and legs may jerk and wave, and a tiny fist may close tightly round your finger. Lying on your chest, your baby may lift their head for a wobbly second. They still need your hand behind it when you pick them up.
  ways:
    - Try a minute of tummy time on your chest, while you are both wide awake.
    - Give them time on a mat on the floor, with loose clothes and room to kick.
    - Swap the arm that you carry them on, so that they get to look both ways.
  activityIds: [chest-mountain, push-my-palms, side-by-side]

- band: 0-2
  area: literacy
  notice: For a new baby, a story is a warm body and a voice that goes up and down. Your baby may stare at one bold picture, or just watch your mouth. Dropping off halfway through is fine too.
  ways:
    - Read out whatever is in your hand, even a birthday card or the back of a packet.
    - Hold a page about as far away as your face is during a feed.
    - Ask at your library about a card for your baby. Joining is free, and you can do it from birth.
  activityIds: [read-what-youre-reading, chin-goes-with-shin, dot-goes-out]

- band: 0-2
  area: maths
  notice: Maths starts as a feeling that things come round again. Your baby may calm to a steady rock or pat, and stir when it stops. They may also stare at stripes, checks and the edges of things.
  ways:
    - Say "one arm, two arms" as you ease on the sleeves.
    - Keep a slow, even beat when you rock or walk with them.
    - Do the parts of a wash in the same order each time, so that it becomes a pattern they know.
  activityIds: [toe-register, bold-black-stripes]

- band: 0-2
  area: world
  notice: Light, air, water and noise are all new. Your baby may turn to the bright side of a room, blink at a breeze or jump at a slammed door. One new thing at a time is plenty.
  ways:
    - When your baby stares at something, stop walking and let them finish looking.
    - Go outside for a few minutes on a mild day, keeping to the shade.
    - Name a sudden sound in a calm voice, and hold them close until it has passed.
  activityIds: [light-side-dark-side, leaf-ceiling, smooth-fluffy-bobbly]

- band: 0-2
  area: arts
  notice: Your baby meets music with their whole body. They may soften into a slow song, or widen their eyes at a brighter one. It doesn't matter to them if you are in tune.
  ways:
    - Sing a song that someone once sang to you, and hum the bits you have forgotten.
    - Sway as you sing, with their head supported, so that they feel the tune as well.
    - Keep one soft song just for winding down.
  activityIds: [slowest-waltz, your-own-lullaby, swooping-voice]
