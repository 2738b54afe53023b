- band: 48-59
  area: communication
  notice: Your child may tell long tales held together by "and then". They may argue their case with "because", and ask what a new word means. Their jokes may make no sense and still be very funny to them.
  ways:
    - Ask things that have no right answer, such as "What if dogs could drive?"
    - Let them ask for what you need in a shop or library, after a practice with you.
    - When a story loses you, say so kindly. "Wait, who had the ball?"
  activityIds: [lost-property-office, not-this-not-that, wings-or-a-tail]

- band: 48-59
  area: personal
  notice: Your child may care a great deal about what is fair and who is their friend today. They may comfort someone who is hurt, yet find losing a game very hard. After holding it together at nursery or school, they may let it all out with you.
  ways:
    - When there is a squabble, hear both sides and ask for their ideas before giving yours.
    - Let them see you cope. "I'm getting cross, so I'm going to take a slow breath."
    - At the end of a busy day, offer a snack and some quiet before any questions.
  activityIds: [the-weather-inside-me, two-socks-one-toy, do-as-i-say]

- band: 48-59
  area: physical
  notice: Your child may hug a big ball to catch it, and try out hopping and galloping. Buttons, zips and scissors may need their whole attention. Sitting still can be harder work than running about.
  ways:
    - Make the walk home a string of dares, such as giant steps to the gate and tiptoes to the door.
    - Let them spread their own toast with a blunt knife, holes and all.
    - Practise buttons on a coat laid flat, at a time when nobody is in a rush.
  activityIds: [step-back-catch, the-melting-snowman, hole-in-the-lid]

- band: 48-59
  area: literacy
  notice: Your child may hear that "sock" and "sun" start the same way. They may write some of their name, with letters that are huge or back to front. They may retell a story using its own grand words.
  ways:
    - Use the sounds that letters make, and keep them short and clean. Say "mmm", not "muh".
    - Ask them to sign a card or add to the shopping list, and use it just as it is.
    - After a story, chat about why someone did what they did.
  activityIds: [i-spy-by-sound, a-sign-for-the-door, thinks-bubbles]

- band: 48-59
  area: maths
  notice: Your child may count out five things from a pile and know when to stop. They may spot their age on doors and buses, and share out food with a very sharp eye. When they build, they may hunt for just the right shape.
  ways:
    - Show four on your fingers, then ask for a different way to make it.
    - Read the door numbers as you walk, and guess what the next will be.
    - When you cook, let them count the spoonfuls and tell you how many are still to go.
  activityIds: [whats-the-time-mr-wolf, pay-the-toll, enough-legs-for-a-spider]

- band: 48-59
  area: world
  notice: Your child may become an expert on one thing, be it sharks or bin lorries. They may have their own ideas about why ice melts or where the sun goes. Big questions about babies, old age and dying can come up at odd moments.
  ways:
    - Ask for a guess before you try something, then talk about what really happened.
    - Give a big question a short, true answer, and wait to see if they want more.
    - Tell them about a place that your family comes from, and find it on a map.
  activityIds: [when-you-were-my-age, the-night-shift, our-familys-words]

- band: 48-59
  area: arts
  notice: Your child may say what they are going to make before they begin, and be upset if it comes out differently. Pretend games may have a plot, with parts for everyone. Planning the game can take longer than playing it.
  ways:
    - Save clean boxes and tubes, and let them work out how to join them.
    - Find a shelf where a half-made model can wait until tomorrow.
    - Sit down properly for their show, and tell them which bit you liked.
  activityIds: [table-edge-theatre, a-chair-for-teddy, a-planet-in-every-room]
