- band: 9-11
  area: communication
  notice: Your baby's babble may have the tune of real talk. They may lift their arms to be picked up, wave, or look at the door when you name someone. They understand more than they can say.
  ways:
    - Put their actions into words. "Arms up. You want to come up!"
    - Ask "Where's your cup?" when it is in plain view, and wait for their eyes to find it.
    - If a sound is a bit like a word, treat it as that word and say it back with delight.
  activityIds: [cuckoo-call, so-big-so-small, a-cuddle-for-puppy]

- band: 9-11
  area: personal
  notice: Your baby may cling to you, even with people they used to go to happily. They may check your face before touching something new. If a trick makes you laugh, expect to see it again.
  ways:
    - Say a short, cheerful goodbye when you go, and make a fuss of the hello.
    - Stay in one place in a new room, so that they can go off and come back to you.
    - Hold a sleeve open and wait, so that they can push their own arm through.
  activityIds: [the-hat-that-wont-stay-on, slowest-chase-in-the-house, diamond-roll]

- band: 9-11
  area: physical
  notice: Babies get about in their own ways, by crawling, rolling or shuffling on their bottom. Yours may haul themselves up on the sofa and then wonder how to get down. A finger and thumb may start to pick up the tiniest crumb.
  ways:
    - Fix tall furniture to the wall and gate any stairs, so that they can roam more freely.
    - Leave their feet bare indoors, as toes need to grip.
    - At meals, let them pick up soft strips of food for themselves while you sit with them.
  activityIds: [climb-the-grown-up, flap-up-flap-down, catch-the-comet]

- band: 9-11
  area: literacy
  notice: Your baby may shove the pages over three at a time, or go back and back to one flap. They may start to grin before you reach the noisy part. Crawling off in the middle doesn't mean that they have stopped listening.
  ways:
    - Keep a few board books on the floor with the toys, where they can help themselves.
    - Lift the next page a little, so that their hand can finish the turn.
    - Make the sound for whatever they pat, whether it is a cow or a car.
  activityIds: [two-books-one-choice, page-flipper, your-turn-to-read]

- band: 9-11
  area: maths
  notice: Emptying is the big job now, and no bag or box is safe. Your baby may bang two things together, or drop one to make room for a third. They are finding out about in, out, lots and none.
  ways:
    - Put a few large toys in a box and say "out" as each one goes. Show them the empty box at the end.
    - Count the stairs or steps as you carry them up.
    - Give them plastic bowls that sit inside each other to pull apart.
  activityIds: [and-another-one, one-piece-two-pieces, your-heap-my-heap]

- band: 9-11
  area: world
  notice: Your baby may hunt for a toy that they saw you hide. They may poke a finger into every hole, and drop a spoon ten times to see if it always falls. It is tiring for you, but it is real testing.
  ways:
    - Lift them up to press the light switch, and look at the lamp together.
    - Give them a ball and a soft toy to drop, so that they see one bounce and one flop.
    - Let them pat a tree trunk from your arms, keeping bits of bark out of their mouth.
  activityIds: [the-travelling-lump, left-bowl-or-right-bowl, the-rumbling-machine]

- band: 9-11
  area: arts
  notice: Your baby may rock or bob as soon as you start to sing. They may try a clap in a rhyme, a little after the right moment. A finger dragged through a spill may be followed by a good look at the line.
  ways:
    - Do action songs slowly, and keep to one action for the whole song.
    - Turn a pan and a box upside down, and let them slap each to hear the difference.
    - Before you wipe the tray, draw one line in the mess and see if they add to it.
  activityIds: [raspberry-dots, saucepan-and-spoon, sofa-side-disco]
