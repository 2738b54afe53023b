- band: 36-47
  area: communication
  notice: Your child may ask "why?" all day, partly to keep you talking. They may tell you about something that happened, starting in the middle. Words like "runned" and "mouses" show that they are working out the rules.
  ways:
    - Give them time to reach the end of a sentence, without finishing it for them.
    - Tell them a small thing about your own day. It often gets more back than asking about theirs.
    - Slip in a richer word beside one that they know. "You're wet. You're soaking!"
  activityIds: [name-that-hum, who-says-that, owl-ears]

- band: 36-47
  area: personal
  notice: Your child may talk about a friend, fall out with them and make up, all in ten minutes. They may be able to say that they are sad or scared. New fears can arrive too, such as the dark or a hand dryer.
  ways:
    - Give them words to borrow, like "Can I have it when you've finished?"
    - Take a fear seriously, and go towards it together in very small steps.
    - Say exactly what they did well. "You moved up so that Sam could sit down."
  activityIds: [into-my-shell, traffic-light-drivers, tiny-arms]

- band: 36-47
  area: physical
  notice: Your child may swerve as they run, climb a little higher and wobble on one leg. They may draw round shapes and try to thread or snip. Many still swap from one hand to the other.
  ways:
    - At the playground, stay close and ask "Where will your foot go next?" before you lift them.
    - Let them peg out socks and wring out a cloth, as both make fingers strong.
    - Put a fork or crayon down in the middle, so that they can choose which hand to use.
  activityIds: [island-hopping, backwards-bowling, cup-pyramid]

- band: 36-47
  area: literacy
  notice: Your child may spot the first letter of their name and claim it as their own. They may giggle at rhymes, or fill a page with wiggly lines and tell you what it says. They may have firm views on what should happen next in a story.
  ways:
    - Before you turn a page, wonder aloud what is coming, and enjoy any guess.
    - Clap the beats in the names of people that they love.
    - Read out signs as you use them, with your finger under "push" or "stop".
  activityIds: [which-one-says-me, guess-from-the-cover, you-say-it-ill-write-it]

- band: 36-47
  area: maths
  notice: Your child may see that there are two or three of something without counting. With more than that, their finger and their voice may go at different speeds. They may sort things by colour, and want to know who is tallest.
  ways:
    - Move each thing as you count it, then say the total again. "One, two, three. Three apples."
    - Ask how many plates you need today, and let them find out if they were right.
    - Say the pattern on a stripy top out loud, and stop to let them go on.
  activityIds: [quick-peek, spoon-sock-spoon-sock, how-many-hugs]

- band: 36-47
  area: world
  notice: Your child may want to know where the bath water goes and what worms eat. Anything in the past may be "yesterday". They may notice that a friend's family eats, speaks or lives differently from yours.
  ways:
    - Ask "What do you think?" before you explain. It is fine to say that you don't know.
    - Grow cress on damp kitchen paper, and check on it together each morning.
    - Count the sleeps to something special, and talk about it again afterwards.
  activityIds: [where-the-rain-cant-reach, things-that-shine-back, a-welcome-for-diwali]

- band: 36-47
  area: arts
  notice: Your child may be a cat all morning and answer to no other name. People in their drawings may be a big head on two long legs. You may overhear made-up songs that wander on and on.
  ways:
    - Say "Tell me about your picture", and listen to the whole story.
    - Keep a bag of old hats and shirts, which can be far more people than one costume can.
    - Change the words of a song that they know, then let them change some.
  activityIds: [wooden-spoon-spells, body-rainstorm, this-is-the-way-we-did-today]
