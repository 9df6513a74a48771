import {writeFile} from 'node:fs/promises';
import type {MultipartFile} from '@fastify/multipart';
import {MAX_UPLOAD_BYTES} from '@moonwake/contracts/limits';
import {
  uploadFieldsSchema,
  type UploadFields,
} from '@moonwake/contracts/upload';
import type {FastifyRequest} from 'fastify';

import {ApiError, createValidationError} from '../apiError';

const MULTIPART_LIMITS = {
  fileSize: MAX_UPLOAD_BYTES,
  files: 1,
  fields: 4,
  fieldSize: 100,
};
/** An upper bound on the size of the boundaries, part headers and text fields. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createTooLargeError(): ApiError {
  return new ApiError(
    'payload_too_large',
    `file exceeds MAX_UPLOAD_BYTES=${MAX_UPLOAD_BYTES}`,
  );
}

function getFieldValue(part: MultipartFile, name: string): unknown {
  const field = part.fields[name];
  return field && 'value' in field ? field.value : undefined;
}

async function writeFilePart(
  request: FastifyRequest,
  filePath: string,
): Promise<MultipartFile | undefined> {
  try {
    const part = await request.file({limits: MULTIPART_LIMITS});
    if (part) {
      await writeFile(filePath, part.file);
    }
    return part;
  } catch (error) {
    // Only file system errors have `syscall`. The others come from the parser.
    if (error instanceof Error && !('syscall' in error)) {
      throw createValidationError(
        'file',
        `multipart body is malformed: ${error.message}`,
      );
    }
    throw error;
  }
}

/** Streams the request's file to `filePath` and returns its text fields. */
export async function receiveUpload(
  request: FastifyRequest,
  filePath: string,
): Promise<UploadFields> {
  if (!request.isMultipart()) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be multipart/form-data',
    );
  }
  if (
    Number(request.headers['content-length']) >
    MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
  ) {
    throw createTooLargeError();
  }
  const part = await writeFilePart(request, filePath);
  if (!part) {
    throw createValidationError('file', 'is required');
  }
  if (part.file.truncated) {
    throw createTooLargeError();
  }
  const result = uploadFieldsSchema.safeParse({
    id: getFieldValue(part, 'id'),
    purpose: getFieldValue(part, 'purpose'),
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createValidationError(String(issue?.path[0]), String(issue?.message));
  }
  return result.data;
}
