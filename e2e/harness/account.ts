import type { PhotoStoreMode } from '@dev/fakes/photo-store-mode';
import type { ServiceAddresses } from '@dev/service-addresses';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { DEV_STATE_DIRECTORY, getPhotoDirectory } from '@dev/scripts/support/paths';
import { connectSeeder } from '@dev/seeding/seeder';
import { ensureTestAccount } from '@dev/test-accounts';

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function createAccount(addresses: ServiceAddresses) {
  const credentials = { email: `auditor-${randomUUID().slice(0, 8)}@example.com`, password: 'luxtally' };
  await ensureTestAccount(addresses.authEmulatorUrl, credentials);
  const seeder = await connectSeeder(addresses, credentials);
  const photoDirectory = path.join(getPhotoDirectory(process.env.LUXTALLY_STATE_DIRECTORY ?? DEV_STATE_DIRECTORY), seeder.uid);

  return {
    ...credentials,
    ...seeder,

    async setPhotoStoreMode(mode: PhotoStoreMode) {
      await fetch(`${addresses.photoStoreUrl}/mode/${mode}?ownerId=${seeder.uid}`, { method: 'POST' });
    },

    /** The account's files in the photo store, as `auditId/spaceId/photoId.jpg` under `photoDirectory`. */
    listStoredPhotos(): string[] {
      const entries = existsSync(photoDirectory) ? readdirSync(photoDirectory, { recursive: true, encoding: 'utf8' }) : [];
      return entries.filter(entry => entry.endsWith('.jpg'));
    },
    photoDirectory,
  };
}
