import {DomainError} from '@tillwell/core';
import {Buffer} from 'buffer';
import {
  createDamagedError,
  FILE_SIGNATURE,
  FORMAT_VERSION,
  formatChecksumLine,
  parseHeaderLine,
  parseMutationLine,
  parseSummaryLine,
  SUMMARY_PREFIX,
  updateChecksum,
} from './format';

const CHUNK_SIZE = 256 * 1024;
const MAX_LINE_SIZE = 64 * 1024 * 1024;
const LINE_FEED = 0x0a;

async function assertSupportedFormat(files, path) {
  const bytes = await files.readBytes(path, {
    position: 0,
    length: FILE_SIGNATURE.length + 10,
  });
  const text = bytes.toString('utf8');
  if (!text.startsWith(FILE_SIGNATURE)) {
    throw new DomainError('backupForeign', `${path} is no Tillwell backup`);
  }
  const version = parseInt(text.slice(FILE_SIGNATURE.length), 10);
  if (version > FORMAT_VERSION) {
    throw new DomainError(
      'backupTooNew',
      `Backup version ${version} exceeds supported version ${FORMAT_VERSION}`,
    );
  }
}

/** Calls `onLines(lines, progress)` with the complete lines of each chunk. */
async function readLines(files, path, onLines) {
  const size = await files.getSize(path);
  let pendingChunks = [];
  for (let position = 0; position < size; position += CHUNK_SIZE) {
    const length = Math.min(CHUNK_SIZE, size - position);
    const chunk = await files.readBytes(path, {position, length});
    const lineEnd = chunk.lastIndexOf(LINE_FEED);
    if (lineEnd >= 0) {
      const bytes = Buffer.concat([
        ...pendingChunks,
        chunk.subarray(0, lineEnd),
      ]);
      pendingChunks = [];
      await onLines(
        bytes.toString('utf8').split('\n'),
        (position + length) / size,
      );
    }
    pendingChunks.push(chunk.subarray(lineEnd + 1));
    if (pendingChunks.length * CHUNK_SIZE > MAX_LINE_SIZE) {
      throw createDamagedError(`a line exceeds ${MAX_LINE_SIZE} bytes`);
    }
  }
}

/** Adds `line` to `state`, and returns its mutation if it holds one. */
function consumeLine(state, line) {
  let mutation = null;
  if (!state.header) {
    state.header = parseHeaderLine(line);
  } else if (state.summary) {
    if (state.isComplete || line !== formatChecksumLine(state.checksum)) {
      throw createDamagedError('its checksum differs');
    }
    state.isComplete = true;
  } else if (line.startsWith(SUMMARY_PREFIX)) {
    state.summary = parseSummaryLine(line);
  } else {
    mutation = parseMutationLine(line, state.header);
  }
  state.checksum = updateChecksum(state.checksum, line);
  return mutation;
}

/**
 * Validates the whole file, passing its mutations to `onMutations` in batches.
 * Returns its header and summary as one object.
 */
export async function readBackup(files, {path, onMutations, onProgress}) {
  await assertSupportedFormat(files, path);
  const state = {header: null, summary: null, checksum: 0, isComplete: false};
  await readLines(files, path, async (lines, progress) => {
    const mutations = lines.map(line => consumeLine(state, line));
    await onMutations?.(mutations.filter(Boolean));
    onProgress?.(progress);
  });
  if (!state.isComplete) {
    throw new DomainError(
      'backupIncomplete',
      `${path} ends before its checksum`,
    );
  }
  return {...state.header, ...state.summary};
}
