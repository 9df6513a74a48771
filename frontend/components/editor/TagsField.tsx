import {MAX_TAG_COUNT} from '@moonwake/contracts/limits';
import {normalizeTags} from '@moonwake/contracts/tags';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import ChipButton from '@/components/common/ChipButton';
import Field from '@/components/common/Field';
import TextField from '@/components/common/TextField';
import {parseTags} from '@/utils/draftValidation';

type TagEntry = {existingTags: string[]; text: string};

type Props = {
  tags: string[];
  error?: string;
  onChange: (tags: string[]) => void;
};

export default function TagsField({
  tags,
  error,
  onChange,
}: Props): ReactElement {
  const [entry, setEntry] = useState<TagEntry | null>(null);
  const chipTags = entry?.existingTags ?? tags;

  // Typed text is in the draft at once, so Save needs no blur or submit event.
  function updateEntry(nextEntry: TagEntry): void {
    setEntry(nextEntry);
    onChange(
      normalizeTags([...nextEntry.existingTags, ...parseTags(nextEntry.text)]),
    );
  }

  function removeTag(tag: string): void {
    const remainingTags = chipTags.filter(otherTag => otherTag !== tag);
    if (entry) {
      updateEntry({...entry, existingTags: remainingTags});
    } else {
      onChange(remainingTags);
    }
  }

  return (
    <Field error={error}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {chipTags.map(tag => (
          <ChipButton
            key={tag}
            label={tag}
            icon="close"
            accessibilityLabel={`Remove tag ${tag}`}
            onPress={() => removeTag(tag)}
          />
        ))}
        {!entry && tags.length < MAX_TAG_COUNT && (
          <ChipButton
            label="Add tag"
            icon="add"
            onPress={() => setEntry({existingTags: tags, text: ''})}
          />
        )}
      </View>
      {entry && (
        <TextField
          label="Tags"
          isLabelHidden
          placeholder="Tags, separated by commas"
          value={entry.text}
          autoFocus
          autoCapitalize="none"
          returnKeyType="done"
          onChangeText={text => updateEntry({...entry, text})}
          onBlur={() => setEntry(null)}
        />
      )}
    </Field>
  );
}
