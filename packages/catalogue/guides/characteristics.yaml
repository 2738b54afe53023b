- characteristic: playing-and-exploring
  title: Having a go
  meaning: Children find out about things by trying them. They poke, tip, copy and pretend, and they are bolder when someone they trust is near. The EYFS calls this playing and exploring.
  notice: A baby turns a spoon over and tastes both ends. A toddler ignores the present and climbs into the box. An older child watches a new game from the edge, then asks to join in.
  help: Put out one or two things and watch before you show them anything. If your child plays a game their own way, and it is safe, go along with it. Watching first is a way of joining in too.

- characteristic: active-learning
  title: Sticking with it
  meaning: When something matters to a child, they give it everything and try again if it goes wrong. The reward is the feeling of having done it. The EYFS calls this active learning.
  notice: A baby stretches again and again for the same toy. A toddler fills and empties one bucket, and doesn't hear you call. An older child rebuilds a fallen den, then fetches you to see.
  help: Try not to break in when your child is deep in something, even to praise them. If they get stuck, give the smallest help that gets them going. Afterwards, say what you saw, such as "It fell down twice and you kept going."

- characteristic: thinking-critically
  title: Working things out
  meaning: Children have ideas of their own. They link one thing with another, guess what will happen and change their plan when it doesn't. The EYFS calls this creating and thinking critically.
  notice: A baby kicks with joy at the sound of the bath running. A toddler uses a spoon to reach a ball under the sofa. An older child says, "It needs a bigger one at the bottom."
  help: Think out loud when you have a small problem of your own. Say "I wonder what would happen if", then leave a long gap. If their idea is safe, let them try it, even when you know that it won't work.
