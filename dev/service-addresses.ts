/** The `demo-` prefix tells the Firebase CLI and SDK that no hosted project exists. */
export const DEMO_FIREBASE_OPTIONS = { apiKey: 'demo-api-key', projectId: 'demo-luxtally', appId: 'demo-app' };

export const LOOPBACK_HOST = '127.0.0.1';

export type ServiceOrigin = { host: string; basePort: number };

/** Every service sits at a fixed offset from the preview's port, so the app finds them all from its own address. */
export function getServicePorts(basePort: number) {
  return {
    preview: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    photoStore: basePort + 3,
    firestoreWebsocket: basePort + 4,
    emulatorHub: basePort + 5,
    emulatorLogging: basePort + 6,
  };
}

export function getServiceAddresses({ host, basePort }: ServiceOrigin) {
  const ports = getServicePorts(basePort);
  return {
    previewUrl: `http://${host}:${ports.preview}`,
    authEmulatorUrl: `http://${host}:${ports.auth}`,
    firestoreEmulator: { host, port: ports.firestore },
    photoStoreUrl: `http://${host}:${ports.photoStore}`,
  };
}

export type ServiceAddresses = ReturnType<typeof getServiceAddresses>;
