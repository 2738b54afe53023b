- band: 60-71
  area: communication
  notice: Your child may explain the rules of a game, or keep a chat going for many turns. They may enjoy riddles and bring home new sayings. Asked about their day, they may still say "nothing".
  ways:
    - Talk side by side, while walking or drawing, when words often come more easily.
    - Ask them to teach you something, and do exactly what they say.
    - If you use more than one language at home, keep going. Stories and jokes are good in all of them.
  activityIds: [knock-knock-workshop, dragon-at-the-gate, human-camera]

- band: 60-71
  area: personal
  notice: Your child may be keen on rules, above all when someone else breaks one. They may compare themselves with friends, and feel it deeply if they are left out. They can seem very grown up at noon and very small by bedtime.
  ways:
    - Give them one job that is theirs each day, and leave it as they did it.
    - When they say "I can't", remind them of something that used to be hard.
    - Listen to a friendship trouble right to the end, then ask if they want ideas or just a hug.
  activityIds: [the-friendship-repair-shop, palm-to-palm, close-enough]

- band: 60-71
  area: physical
  notice: Your child may practise one skill over and over, such as skipping, hopping or hanging from a bar. Their drawing and cutting may be getting smaller and neater. Hands can still tire quickly with a pencil.
  ways:
    - After a day of sitting, make time to run and climb before anything else.
    - Teach them a playground game from your own childhood, and join in.
    - Let them fold clothes, peel a satsuma and cut up their own soft food.
  activityIds: [wall-ball-ladder, oonch-neech, may-dance-round-a-tree]

- band: 60-71
  area: literacy
  notice: Your child may sound out short words on signs and packets. They may spell things just as they hear them, so that "was" comes out as "woz". Reading is hard work, and a word that they knew on one page can be gone by the next.
  ways:
    - Keep reading to them, from books that are too hard for them to read alone.
    - When they are stuck on a word, wait, then say the sounds together. If they are tired, just tell them.
    - Leave a tiny note by their plate. If you get one back, answer what it says and let the spelling be.
  activityIds: [three-box-comic, from-cat-to-dog, anansis-thin-legs]

- band: 60-71
  area: maths
  notice: Your child may know that two and two make four without counting, and use fingers for the rest. Fingers are a fine tool. They may love huge numbers, keeping score and finding out what is longest or fastest.
  ways:
    - Play a game with dice, and let them move everyone's piece.
    - Ask real questions. "We need six forks and we have four. How many more?"
    - Ask "How did you work that out?" when they are right as well as when they are not.
  activityIds: [how-far-on-the-moon, jungle-in-a-loop, finger-friends-of-ten]

- band: 60-71
  area: world
  notice: Your child may ask whether things are real, and whether you were alive with the dinosaurs. They are sorting out long ago from last week, and here from far away. They may care strongly about animals or litter.
  ways:
    - Keep a list of questions that neither of you can answer, and take it to the library.
    - Let them plan the way to somewhere that you know, and draw a map of it afterwards.
    - Talk about a festival that a friend keeps, and what is the same in one of yours.
  activityIds: [the-story-of-my-name, an-evening-before-electricity, rabbit-eyes-fox-eyes]

- band: 60-71
  area: arts
  notice: Your child's pictures may tell a whole story, with sky, ground and plenty of detail. They may rehearse a dance, or carry on one pretend game for days. Some begin to worry that their work doesn't look right.
  ways:
    - Draw beside them, and let them see you turn a slip into something else.
    - Let them choose which piece goes on the wall, and ask what made them pick it.
    - Stop at a mural or a street musician, and each say what it makes you think of.
  activityIds: [a-dance-you-can-keep, silent-film-stars, cup-and-spoon-score]
