import type {ComponentProps, ReactElement} from 'react';

import {splitByMatches} from '@/utils/textSearch';

import Text from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {
  text: string;
  terms?: string[];
};

/** Text in which the search `terms` are highlighted. */
export default function MatchedText({
  text,
  terms = [],
  ...textProps
}: Props): ReactElement {
  return (
    <Text className="shrink" {...textProps}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            variant={textProps.variant}
            weight="bold"
            color="warning"
            className="bg-warningContainer"
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
