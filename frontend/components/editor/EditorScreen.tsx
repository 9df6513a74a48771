import type {ReactElement} from 'react';

import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import RecordNoticeCard from '@/components/dream/RecordNoticeCard';
import RecordButton from '@/components/recording/RecordButton';
import RecorderNoticeCard from '@/components/recording/RecorderNoticeCard';
import RecordingList from '@/components/recording/RecordingList';
import RecordingPanel from '@/components/recording/RecordingPanel';
import SharedEditLine from '@/components/sharing/SharedEditLine';
import {useDreamEditor} from '@/hooks/editor/useDreamEditor';
import {useRecorder} from '@/hooks/editor/useRecorder';
import type {DreamRecord} from '@/sync/record/types';

import BodyField from './BodyField';
import DetailFields from './DetailFields';
import DiscardDraftButton from './DiscardDraftButton';
import DreamDateButton from './DreamDateButton';
import EditorFooter from './EditorFooter';
import RestoredDraftLine from './RestoredDraftLine';

type Props = {record: DreamRecord};

export default function EditorScreen({record}: Props): ReactElement {
  const editor = useDreamEditor(record);
  const {fields, recordings, isNewDream, editFields} = editor;
  const recorder = useRecorder(record.id, recordings.length);
  const title = isNewDream ? 'What did you dream?' : 'Edit your dream';
  const isMicrophoneDenied = recorder.notice === 'permission_denied';
  const hasLargeRecordButton = !editor.hasContent && !isMicrophoneDenied;
  const recordIcon = isMicrophoneDenied ? 'mic-off-outline' : 'mic';

  return (
    <Screen>
      <NavigationBar leadingAction="close">
        {editor.isModified && !recorder.isRecording && (
          <DiscardDraftButton
            isNewDream={isNewDream}
            onDiscard={editor.discardDraft}
          />
        )}
        <DreamDateButton
          dreamDate={fields.dreamDate}
          onChange={dreamDate => editFields({dreamDate})}
        />
      </NavigationBar>
      {recorder.isRecording ? (
        <RecordingPanel
          title={title}
          onStop={recorder.stopRecording}
          onDiscard={recorder.discardRecording}
        />
      ) : (
        <ScrollPage
          footer={
            <EditorFooter
              editor={editor}
              recordIcon={hasLargeRecordButton ? null : recordIcon}
              onRecord={recorder.startRecording}
            />
          }
        >
          <PageTitle title={title} />
          {isNewDream && editor.isRestoredDraft && <RestoredDraftLine />}
          <SharedEditLine record={record} />
          <RecordNoticeCard record={record} />
          {recorder.notice && (
            <RecorderNoticeCard
              notice={recorder.notice}
              onRecord={recorder.startRecording}
            />
          )}
          <BodyField
            body={fields.body}
            error={editor.errors.body}
            onChange={body => editFields({body})}
          >
            <RecordingList
              recordId={record.id}
              recordings={recordings}
              onDelete={editor.removeRecording}
            />
          </BodyField>
          {hasLargeRecordButton && (
            <RecordButton onPress={recorder.startRecording} />
          )}
          <DetailFields editor={editor} />
        </ScrollPage>
      )}
    </Screen>
  );
}
