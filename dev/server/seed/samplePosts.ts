import type {DreamTheme} from '@moonwake/contracts/themes';

export type SamplePost = {
  title: string | null;
  themes: DreamTheme[];
  body: string;
};

export const SAMPLE_POSTS: SamplePost[] = [
  {
    title: 'The road of moonlight',
    themes: ['water', 'family', 'house'],
    body: 'I was walking on the sea at night, following a road of moonlight. My grandmother’s house stood at the end of it with every window lit, and someone inside was laying the table for more people than we have ever been.',
  },
  {
    title: 'Platform nine, again',
    themes: ['train', 'lateness', 'search'],
    body: 'Every sign in the station pointed to platform nine, and every staircase came out on platform four. The train waited politely the whole time. I could see the driver eating an apple.',
  },
  {
    title: 'Low flying',
    themes: ['flying', 'city'],
    body: 'I could fly, but only at the height of a kitchen table. I commuted like that. People held doors for me.',
  },
  {
    title: null,
    themes: ['teeth', 'mirror'],
    body: 'My teeth turned into tiny piano keys. In the mirror I could see which one was out of tune.',
  },
  {
    title: 'The exam on clouds',
    themes: ['exam', 'school', 'storm'],
    body: 'The final exam was on a cloud I was supposed to have been watching all year. Everyone else had notebooks full of it. When I finally looked out of the window, it waved, then rained on the teacher’s car.',
  },
  {
    title: 'A fox with my keys',
    themes: ['chase', 'animals', 'forest'],
    body: 'A fox took my keys and I chased it through a birch wood. It kept stopping to let me catch up. In the end it unlocked a tree and went to bed.',
  },
  {
    title: 'Whales over the market',
    themes: ['water', 'city', 'animals'],
    body: 'The tide came in above the rooftops and stayed there. We did our shopping in green light while whales went over like slow weather.',
  },
  {
    title: 'Falling, slowly',
    themes: ['falling', 'stairs'],
    body: 'I missed the last step and fell for the whole afternoon. Neighbours handed me things on the way down: a coat, a sandwich, a letter to post at the bottom.',
  },
  {
    title: 'The extra room',
    themes: ['house', 'door', 'childhood'],
    body: 'Behind the fridge was a door to a room we had forgotten we owned. My old bunk bed was in it, still warm.',
  },
  {
    title: 'Grandfather’s radio',
    themes: ['family', 'music', 'ghost'],
    body: 'He was at the kitchen table, mending the radio as if he had never left. When it finally worked it played the sound of our old street on a Sunday.',
  },
  {
    title: null,
    themes: ['swimming', 'darkness', 'water'],
    body: 'I swam across a black lake and every stroke lit up. By the far shore I had written something, but I could only have read it from the sky.',
  },
  {
    title: 'Wedding of strangers',
    themes: ['wedding', 'stranger', 'crowd'],
    body: 'I had to give the speech at a wedding where I knew nobody. I read out a bus timetable and the whole hall wept.',
  },
  {
    title: 'The mountain moved closer',
    themes: ['mountain', 'house'],
    body: 'Each time I looked out of the window the mountain was one street nearer. By evening it was at the gate, too shy to ring.',
  },
  {
    title: 'Office on the moon',
    themes: ['work', 'space', 'lateness'],
    body: 'We had relocated to the moon and nobody had told me. I arrived three days late with the wrong shoes, and the meeting had not started yet.',
  },
  {
    title: 'Paper birds',
    themes: ['birds', 'magic', 'flying'],
    body: 'All my unanswered letters folded themselves into birds. They lifted me by the sleeves and set me down at each sender’s door in turn.',
  },
  {
    title: 'The polite flood',
    themes: ['flood', 'water', 'house'],
    body: 'Water rose through the floorboards, but it went around the books. We sat on the shelves and read until it left.',
  },
  {
    title: 'Something on the stairs',
    themes: ['chase', 'stairs', 'darkness'],
    body: 'Footsteps followed me up an endless stairwell, always one floor below. When I gave up and sat down, they sat down too, and we both got our breath back.',
  },
  {
    title: null,
    themes: ['food', 'celebration', 'friends'],
    body: 'Everyone I have ever lost touch with came to dinner and each brought the same lemon cake. Nobody found it strange.',
  },
  {
    title: 'No brakes, no hurry',
    themes: ['car', 'falling', 'beach'],
    body: 'The car rolled off the end of the pier and sank through the air like a feather. We had time to finish the song.',
  },
  {
    title: 'My cat, the conductor',
    themes: ['pets', 'train', 'travel'],
    body: 'My cat was checking tickets on the night train. She pretended not to know me, but she let me off the fare.',
  },
  {
    title: 'Lanterns under the ice',
    themes: ['water', 'fire', 'search'],
    body: 'The harbour had frozen, and small fires burned under the ice. I went from one to the next, looking for the one that was mine.',
  },
  {
    title: 'The school with no ground floor',
    themes: ['school', 'falling', 'childhood'],
    body: 'My old school began at the second storey. At the bell we all stepped off the edge and drifted home like seeds.',
  },
  {
    title: 'Borrowed wings',
    themes: ['flying', 'storm'],
    body: 'The library lent out wings for a fortnight at a time. Mine were overdue, so I flew into the storm to get my money’s worth.',
  },
  {
    title: 'The snake who knew the way',
    themes: ['snake', 'forest', 'escape'],
    body: 'I was lost among trees that kept changing places. A green snake lay down in the shape of the path and waited until I understood.',
  },
];

export const REPORTED_POSTS: (SamplePost & {reasons: string[]})[] = [
  {
    title: 'I dreamed of HUGE savings',
    themes: ['money'],
    body: 'Last night I dreamed about the best mattress prices in town. Message me today for a discount code, only ten left!',
    reasons: ['Spam or advertising', 'Spam or advertising', 'Something else'],
  },
  {
    title: 'My neighbour, by name',
    themes: ['fight', 'house'],
    body: 'I dreamed that I finally told the man at number twelve what everyone on our street thinks of him, and I will post his full name next.',
    reasons: ['Reveals someone’s private information'],
  },
];
