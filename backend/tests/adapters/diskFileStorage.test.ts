import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll} from 'vitest';

import {createDiskFileStorage} from '../../src/adapters/fileStorage/diskFileStorage';
import {defineFileStorageTests} from '../support/fileStorageContract';

const directory = mkdtempSync(path.join(tmpdir(), 'moonwake-storage-'));

afterAll(() => rmSync(directory, {recursive: true}));

defineFileStorageTests(() => createDiskFileStorage(directory));
