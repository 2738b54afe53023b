- band: 18-23
  area: communication
  notice: Your child may fetch their shoes when you ask, or echo the last word that you said. One word can do many jobs, so every animal may be "dog". Not being understood can make them very cross.
  ways:
    - Add one word to theirs. If they say "bus", say "big bus" or "bus gone".
    - Talk about what they are doing more often than you ask "What's that?"
    - When you can't make out a word, say "Show me" and offer your hand.
  activityIds: [who-said-that, yes-yes-no-no, two-little-dicky-birds]

- band: 18-23
  area: personal
  notice: Your child may say "no" and "mine" with all their might, then want a cuddle straight after. They may like to play near other children, but sharing makes little sense to them yet. Big feelings come faster than the words for them.
  ways:
    - Offer two choices that you are happy with, such as the red cup or the blue one.
    - In a tantrum, stay close, keep them safe and use very few words.
    - Give them a real job, like carrying their bowl to the table, and thank them for it.
  activityIds: [feet-behind-the-sofa, cars-go-to-bed, cushion-nest]

- band: 18-23
  area: physical
  notice: Your child may want to lug big things from room to room and climb on whatever is there. They may squat to look at something and stand again with no hands. Spoons and cups reach their mouth more often than they did.
  ways:
    - Let them walk part of the way, over grass and slopes as well as flat paths.
    - Show them how to come down from the sofa backwards, feet first.
    - Start a zip or a banana peel, and leave the rest for them to pull.
  activityIds: [follow-the-painted-line, ring-o-roses-tumble, tag-every-post]

- band: 18-23
  area: literacy
  notice: Your child may know a story so well that they protest if you miss a page. They may shout its last word, or find the same tiny bird in every picture. Some listen best while walking round the room.
  ways:
    - Pause before the last word of a rhyme, and take any sound as the answer.
    - Link the story to their day. "He's in the bath. You had a bath!"
    - When you write a list, give them paper and a chunky crayon to use beside you.
  activityIds: [nibble-the-picture, fetch-the-one-with-the-duck, sound-effects-department]

- band: 18-23
  area: maths
  notice: Your child may hand things out, one to each person, or gather all the cars in a heap. They may turn a lid this way and that until it fits. A number word may pop up, often "two" for any amount.
  ways:
    - Ask them to give everyone a spoon, saying "one for you" each time.
    - Pair up the shoes by the door, and talk about big ones and little ones.
    - Hold up fingers when you sing a counting song, so that the number can be seen.
  activityIds: [whose-lid-is-this, short-tail-long-tail, big-shoe-little-shoe]

- band: 18-23
  area: world
  notice: Your child may copy you as you sweep, stir or talk on the phone. They may know which way the park is, and point if you turn the wrong way. A short walk can take a long time, with so much on the ground to see.
  ways:
    - Now and then, go out with nowhere to get to, and stop wherever they stop.
    - Wave to the people who deliver, drive and mend things, and say what they are doing.
    - Let them help to water a plant, and watch the dry soil turn dark.
  activityIds: [ant-on-the-path, bin-lorry-morning, just-out-of-reach]

- band: 18-23
  area: arts
  notice: Your child may scribble with their whole arm and lose interest once the page is done. They may feed a teddy or pat it to sleep. In songs, they often save themselves for one favourite action.
  ways:
    - Say what you see, such as "round and round", and don't worry about what the picture is.
    - Leave a spoon and a bowl next to a soft toy, and see what happens.
    - Give them a tub of water and a brush to paint an outside wall. Stay within reach, and empty it afterwards.
  activityIds: [wibble-wobble-pudding, inside-the-scribble-box, park-percussion]
