import type { Instant } from '../../date/types';

const MAX_FRAME_COUNT = 12;

const ERROR_CLASS_PATTERN = /^[A-Za-z]{0,60}(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^([A-Z][A-Z0-9_]{0,60}|[a-z][a-z_-]{0,60})$/;

/** Captures the function, and the file name with its position, of a V8 or Hermes frame. */
const FRAME_PATTERN = /^ +at (?:(?:async |new )?([\w$.<>]+) \()?(?:.*[/ ])?([\w.-]+)(?:\?\S*)?(:\d+:\d+)\)?$/;

/** Returns the frames of `stack`, which starts with `message`. A message can contain lines that resemble frames. */
function listFrames(stack: string, message: string): string[] {
  const messageIndex = stack.indexOf(message);
  if (messageIndex < 0) return [];
  return stack
    .slice(messageIndex + message.length)
    .split('\n')
    .flatMap(line => {
      const [, functionName = 'anonymous', fileName, position] = FRAME_PATTERN.exec(line) ?? [];
      return fileName ? `  at ${functionName} (${fileName}${position})` : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}

/** Returns the log text of `error`: time, version, class, code and frames. It omits the message, which names values. */
export function formatLogEntry(error: unknown, occurredAt: Instant, appVersion: string): string {
  const { name, code, message, stack } = Object(error) as Record<string, unknown>;
  const heading = `${new Date(occurredAt).toISOString()} Firn ${appVersion}`;
  if (typeof name !== 'string' || !ERROR_CLASS_PATTERN.test(name)) return `${heading}\nUnknownError`;
  return [
    heading,
    typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? `${name} ${code}` : name,
    ...(typeof stack === 'string' && typeof message === 'string' ? listFrames(stack, message) : []),
  ].join('\n');
}
