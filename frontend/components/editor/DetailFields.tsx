import {RATING_NAMES} from '@moonwake/contracts/dream';
import type {ReactElement} from 'react';

import Card from '@/components/common/Card';
import TextField from '@/components/common/TextField';
import type {DreamEditor} from '@/hooks/editor/useDreamEditor';

import RatingSlider from './RatingSlider';
import TagsField from './TagsField';

type Props = {editor: DreamEditor};

export default function DetailFields({editor}: Props): ReactElement {
  const {fields, errors, editFields} = editor;
  return (
    <>
      <Card className="gap-1.5 px-4 pb-2.5 pt-3.5">
        {RATING_NAMES.map(name => (
          <RatingSlider
            key={name}
            name={name}
            rating={fields[name]}
            onChange={rating => editFields({[name]: rating})}
          />
        ))}
      </Card>
      <TextField
        label="Title"
        isLabelHidden
        placeholder="Title (optional)"
        value={fields.title ?? ''}
        error={errors.title}
        returnKeyType="done"
        onChangeText={title => editFields({title: title || null})}
      />
      <TagsField
        tags={fields.tags}
        error={errors.tags}
        onChange={tags => editFields({tags})}
      />
    </>
  );
}
