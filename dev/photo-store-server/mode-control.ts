import type { PhotoStoreMode } from '../fakes/photo-store-mode';
import type { Exchange } from './http-messages';
import { EventEmitter, once } from 'node:events';
import { z } from 'zod';
import { PHOTO_STORE_MODES } from '../fakes/photo-store-mode';
import { HttpError, sendJson } from './http-messages';

const DELAY_MS = 10_000;

export function createModeControl() {
  const modesByOwnerId = new Map<string, PhotoStoreMode>();
  const modeChanges = new EventEmitter().setMaxListeners(0);
  let defaultMode: PhotoStoreMode = 'succeed';

  const getMode = (ownerId: string) => modesByOwnerId.get(ownerId) ?? defaultMode;

  function setMode(mode: PhotoStoreMode, ownerId?: string): void {
    if (ownerId === undefined) {
      defaultMode = mode;
      modesByOwnerId.clear();
    }
    else {
      modesByOwnerId.set(ownerId, mode);
    }
    modeChanges.emit('change');
  }

  function handleModeRequest({ response, url }: Exchange): void {
    const modeName = url.pathname.replace('/mode/', '');
    const mode = z.enum(PHOTO_STORE_MODES).safeParse(modeName).data;
    if (mode === undefined) {
      throw new HttpError(400, `mode must be one of ${PHOTO_STORE_MODES.join(', ')}, received ${modeName}`);
    }
    setMode(mode, url.searchParams.get('ownerId') ?? undefined);
    sendJson(response, 200, { mode });
  }

  /** Holds a request in `delay` mode until the mode changes or `DELAY_MS` passes, then returns the current mode. */
  async function waitForMode(ownerId: string): Promise<PhotoStoreMode> {
    const signal = AbortSignal.timeout(DELAY_MS);
    while (getMode(ownerId) === 'delay' && !signal.aborted) {
      await once(modeChanges, 'change', { signal }).catch(() => {});
    }
    return getMode(ownerId);
  }

  return { setMode, handleModeRequest, waitForMode };
}
