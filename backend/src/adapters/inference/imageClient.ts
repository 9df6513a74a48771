import type {AxiosResponse} from 'axios';
import {z} from 'zod';

import {
  createInferenceClient,
  createInferenceForm,
  createRandomSeed,
  parseInferenceResponse,
  removeControlSyntax,
  type InferenceEndpoint,
} from './inferenceClient';
import type {FaceInserter, ImageGenerator} from './types';

// SGLang and LocalAI return a URL unless the format is given.
const OUTPUT_OPTIONS = {size: '1024x1024', response_format: 'b64_json'};

const imageResponseSchema = z.object({
  data: z.tuple([z.object({b64_json: z.string().min(1)})]),
});

function decodeImageResponse(response: AxiosResponse<unknown>): Buffer {
  const [image] = parseInferenceResponse(response, imageResponseSchema).data;
  return Buffer.from(image.b64_json, 'base64');
}

/** Calls `/v1/images/generations`. */
export function createImageGenerator(
  endpoint: InferenceEndpoint,
): ImageGenerator {
  return {
    async generateImage(prompt, signal) {
      const client = createInferenceClient(endpoint, signal);
      const response = await client.post(endpoint.url, {
        ...OUTPUT_OPTIONS,
        model: endpoint.model,
        prompt: removeControlSyntax(prompt),
        n: 1,
        seed: createRandomSeed(),
      });
      return decodeImageResponse(response);
    },
  };
}

/** Calls `/v1/images/edits`. The model must accept two reference images. */
export function createFaceInserter(endpoint: InferenceEndpoint): FaceInserter {
  return {
    async insertFace({prompt, scene, face}, signal) {
      const form = createInferenceForm(endpoint, prompt, OUTPUT_OPTIONS);
      // The servers treat the first image as the one to edit.
      form.append(
        'image[]',
        new File([new Uint8Array(scene)], 'scene.jpg', {type: 'image/jpeg'}),
      );
      form.append(
        'image[]',
        new File([new Uint8Array(face)], 'face.jpg', {type: 'image/jpeg'}),
      );
      const client = createInferenceClient(endpoint, signal);
      return decodeImageResponse(await client.post(endpoint.url, form));
    },
  };
}
