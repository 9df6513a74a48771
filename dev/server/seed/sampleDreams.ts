import type {ImageStyle} from '@moonwake/contracts/media';

export type SampleDream = {
  ageDays: number;
  title: string | null;
  body: string;
  /** Mood, sleep quality, vividness and intensity. */
  ratings: (number | null)[];
  tags: string[];
  /** The dream is seeded with one image in each of these styles. */
  imageStyles?: ImageStyle[];
};

export const SAMPLE_DREAMS: SampleDream[] = [
  {
    ageDays: 1,
    title: 'The tide in the kitchen',
    imageStyles: ['photoreal', 'fairytale'],
    body: 'The sea came in under the kitchen door, warm and perfectly clear. My mother kept cooking, ankle deep, and asked me to move the chairs so the little fish would have room.',
    ratings: [4, 4, 5, 2],
    tags: ['family', 'ocean'],
  },
  {
    ageDays: 2,
    title: 'Night train to nowhere',
    imageStyles: ['photoreal'],
    body: 'Every carriage of the train was a flat I once rented. The conductor had all my old keys on one ring and would not tell me which stop was mine.',
    ratings: [3, 3, 4, 3],
    tags: ['recurring'],
  },
  {
    ageDays: 2,
    title: null,
    body: 'Only a fragment: a white bird standing on the stairs, waiting for me to go up first.',
    ratings: [null, 3, 2, null],
    tags: [],
  },
  {
    ageDays: 3,
    title: 'The lift that went sideways',
    body: 'The lift at work slid out of the building and along the street. Nobody minded. We stopped at a bakery, and my manager got off without saying goodbye.',
    ratings: [3, 4, 3, 2],
    tags: ['work'],
  },
  {
    ageDays: 4,
    title: 'An exam among the pines',
    imageStyles: ['fairytale'],
    body: 'The exam was held in a forest and I was late. When I turned the paper over it was a leaf, and I could read the veins better than anything I had studied.',
    ratings: [2, 2, 4, 4],
    tags: ['school', 'recurring'],
  },
  {
    ageDays: 5,
    title: 'A coat full of bees',
    body: 'My sister lent me a coat with bees living in the lining. They hummed whenever I said something I did not mean, so I became very careful and very warm.',
    ratings: [3, 3, 5, 4],
    tags: ['family'],
  },
  {
    ageDays: 6,
    title: 'Low over the rooftops',
    imageStyles: ['fairytale'],
    body: 'I found that I could go flying if I leaned forward and stopped apologising. The city was all copper roofs, and people waved from their attics as though it happened every evening.',
    ratings: [5, 5, 5, 3],
    tags: ['lucid'],
  },
  {
    ageDays: 7,
    title: 'Borrowed hours',
    body: 'The library lent out hours instead of books. I asked for a Sunday from my childhood, and the librarian said that I had never returned the last one.',
    ratings: [4, 4, 3, 1],
    tags: [],
  },
  {
    ageDays: 9,
    title: 'The extra room',
    body: 'Behind the wardrobe there was a door I had never noticed. It led to a sunny room that had always been part of the house. Someone had been watering the plants.',
    ratings: [4, 4, 3, 2],
    tags: ['home', 'recurring'],
  },
  {
    ageDays: 10,
    title: 'The whale in the canal',
    body: 'A whale had come up the canal and the whole city walked beside it, whispering, so that it would not realise how narrow the water was.',
    ratings: [4, 5, 4, 3],
    tags: ['ocean'],
  },
  {
    ageDays: 11,
    title: 'Teeth like piano keys',
    body: 'My teeth came loose one by one, and each played a note as it fell. I was frightened until I recognised the tune.',
    ratings: [2, 2, 5, 5],
    tags: ['nightmare'],
  },
  {
    ageDays: 12,
    title: 'Footsteps in the car park',
    body: 'Something chased me down level after level of an empty car park. When I finally turned round it was a very old dog carrying the glove I lost last winter.',
    ratings: [2, 1, 4, 5],
    tags: ['nightmare'],
  },
  {
    ageDays: 15,
    title: 'A wedding on the ice',
    body: 'Two strangers asked me to give the speech at their wedding, on a frozen lake under a green sky. I opened my mouth and music came out instead of words.',
    ratings: [4, 3, 4, 3],
    tags: ['winter'],
  },
  {
    ageDays: 19,
    title: 'Grandfather’s telescope',
    imageStyles: ['photoreal'],
    body: 'We carried his telescope up the mountain in pieces. Through it I saw our own garden, thirty years ago, with the washing still on the line.',
    ratings: [4, 4, 5, 4],
    tags: ['family'],
  },
  {
    ageDays: 23,
    title: 'The meeting that would not start',
    body: 'At work everyone sat in silence waiting for me to begin. My notes were a bag of sand. A storm was building outside and nobody else would look at the window.',
    ratings: [1, 2, 3, 4],
    tags: ['work'],
  },
  {
    ageDays: 28,
    title: 'Desert market',
    body: 'A fox was selling jars of weather at a market in the dunes. I bought a light drizzle and paid with a button.',
    ratings: [4, 4, 3, 1],
    tags: [],
  },
  {
    ageDays: 36,
    title: 'Swimming between stars',
    body: 'The public pool had no bottom, only stars. I kept swimming down and never needed to breathe, and the lifeguard timed me with a sundial.',
    ratings: [5, 4, 5, 3],
    tags: ['lucid', 'ocean'],
  },
  {
    ageDays: 47,
    title: 'The mirror was late',
    body: 'My reflection in the mirror ran about two seconds behind. It looked tired, so I stood still for a while to let it catch up.',
    ratings: [3, 3, 3, 2],
    tags: ['home'],
  },
  {
    ageDays: 63,
    title: 'Lanterns on the beach',
    body: 'All my childhood friends were on the beach building a fire that burned blue. We each threw in a word we no longer needed.',
    ratings: [5, 5, 4, 3],
    tags: ['ocean'],
  },
];
