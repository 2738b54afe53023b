- band: 3-5
  area: communication
  notice: Your baby may be finding out what their voice can do, with long oohs, squeals and wet raspberries. They may go quiet while you talk and start up when you stop. That is a real chat, even with no words in it.
  ways:
    - Get face to face before you speak, so that they can watch your lips.
    - Answer each coo as if it were news. "Did you? And then what?"
    - Switch off the radio or television for a while, so that your voice is easy to pick out.
  activityIds: [raspberry-replies, whispered-news, putt-putt-motorboat]

- band: 3-5
  area: personal
  notice: Your baby may now smile first, to get you to look at them. They may chuckle at a game and then, all at once, find it too much. They still need you to help them calm down.
  ways:
    - Greet them warmly when they wake or when you come back into view.
    - If they stiffen, arch or turn away, stop the game and hold them quietly.
    - Let them look at a visitor from your arms before anyone else has a cuddle.
  activityIds: [slow-peekaboo, hands-on-my-face, faces-we-love]

- band: 3-5
  area: physical
  notice: Hands are a great find, to be stared at, clasped and chewed. Your baby may swipe at a toy, or push up on their arms to look around. A first roll often takes everyone by surprise.
  ways:
    - Change nappies on a mat on the floor, where a sudden roll does no harm.
    - Hold a light rattle still above their chest, and give them time to aim.
    - Fit in several short goes of tummy time while they are awake, with you down there too.
  activityIds: [nose-to-nose, swipe-the-sock, whats-on-my-tummy]

- band: 3-5
  area: literacy
  notice: Your baby may kick or flap when a book opens, and try to grab the page. Pictures of faces often get the longest look. Two or three pages can be a whole story time.
  ways:
    - Sit them against your chest with the book in front, so that you both see the same thing.
    - Choose a cloth book that they can crumple and mouth while you read.
    - Come back to the same short rhyme each day, with the same ups and downs in your voice.
  activityIds: [one-picture-slowly, a-book-to-wrestle, mouse-goes-to-bed]

- band: 3-5
  area: maths
  notice: Your baby may wriggle just before the best bit of a game that they know. They have spotted what comes next, which is where patterns begin. Their hands are also finding out about near, far, fat and thin.
  ways:
    - Count "one, two, three" before you lift them, at the same speed each time.
    - Offer a round baby toy and then a flat one, so that their fingers must change shape.
    - Say "up" as you stand with them and "down" as you sit.
  activityIds: [one-two-three-kiss, baby-takes-the-lift, toe-register]

- band: 3-5
  area: world
  notice: Your baby may follow you across the room with their eyes, or twist to find a noise. Whatever they catch hold of goes to their mouth to be studied. They may kick something by chance, hear it, and kick again.
  ways:
    - Hold them upright now and then, so that they can see what the household is up to.
    - Rest a plastic bowl by their feet and let them find that they can knock it.
    - Guide their hand over a smooth door or a rough towel, and say how it feels.
  activityIds: [wheels-past-the-window, rain-on-the-pane, starfish-hand]

- band: 3-5
  area: arts
  notice: Strong colours may catch your baby's eye from across the room. When you sing, they may pump their legs or add a long note of their own. They can tell you a lot about what they like by where they look.
  ways:
    - Sing one line of a song, and leave a gap in case they want the next.
    - Show them each bright thing as you fold the washing, and linger on the ones that they stare at.
    - Pat the beat of a song softly on their legs or tummy.
  activityIds: [sing-my-note, pat-a-cake-feet, tabletop-drummer]
