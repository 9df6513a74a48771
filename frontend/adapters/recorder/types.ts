export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export type PreparedRecording = {
  /** Relative to the document directory, whose absolute path can change. */
  filePath: string;
  canRecordInBackground: boolean;
};

export type RecorderStatus = {
  /** False once the system has stopped or paused the microphone. */
  isRecording: boolean;
  /** Can be 0 once the recorder has stopped. */
  durationMs: number;
  meteringDb?: number;
};

export type Recorder = {
  getPermission: () => Promise<MicrophonePermission>;
  requestPermission: () => Promise<MicrophonePermission>;
  /** Creates a new file on every call. */
  prepareRecording: () => Promise<PreparedRecording>;
  /** Also keeps the screen awake until `stopRecording`. */
  startRecording: () => void;
  getStatus: () => RecorderStatus;
  /** Releases the microphone. Safe in any state, and never rejects. */
  stopRecording: () => Promise<void>;
};
