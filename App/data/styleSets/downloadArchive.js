import { InstallError } from './InstallError.js';

export const STALL_TIMEOUT_MS = 30_000;
export const MAX_BUSY_WAIT_MS = 15 * 60_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Makes one request, and aborts it when no byte arrives for `STALL_TIMEOUT_MS`. */
async function requestArchive({ fileSystem, url, archivePath, signal, onProgress }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  let hasReceivedBytes = false;
  signal.addEventListener('abort', abort);
  try {
    return await fileSystem.downloadFile({
      url,
      path: archivePath,
      signal: controller.signal,
      onProgress({ receivedByteCount, totalByteCount }) {
        if (controller.signal.aborted) return;
        hasReceivedBytes = true;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
        onProgress(totalByteCount > 0 ? Math.min(1, receivedByteCount / totalByteCount) : 0);
      },
    });
  } catch (error) {
    const reason = hasReceivedBytes ? 'interrupted' : 'offline';
    throw new InstallError(reason, `The download of ${url} failed: ${error.message}`, { cause: error });
  } finally {
    // Aborting also discards a progress event that arrives after the request has settled.
    abort();
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abort);
  }
}

/** Returns the delay that a 503 response asks for, or null when the response is not to be retried. */
function getRetryDelayMs({ statusCode, retryAfter }) {
  const delayMs = Number(retryAfter) * 1000;
  return statusCode === 503 && delayMs > 0 && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : null;
}

function waitUnlessAborted(delayMs, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, delayMs);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
  });
}

/** Downloads `url` to `archivePath`. While the host answers 503 with `Retry-After`, it calls `onWait` and retries. */
export async function downloadArchive({ onWait, ...request }) {
  const { url, signal } = request;
  const deadline = Date.now() + MAX_BUSY_WAIT_MS;
  while (!signal.aborted) {
    const response = await requestArchive(request);
    if (response.statusCode === 200) return;
    const delayMs = getRetryDelayMs(response);
    if (delayMs === null || Date.now() >= deadline)
      throw new InstallError('offline', `${url} answered HTTP ${response.statusCode}`);
    onWait();
    await waitUnlessAborted(delayMs, signal);
  }
  throw new InstallError('interrupted', `The download of ${url} was aborted`);
}
