import { useEffect, useState } from 'react';
import type { Permission, PermissionStatus } from '@/platform/device-services';
import { useServices } from '@/components/providers/app-context';

export type PermissionControls = ReturnType<typeof usePermission>;

/** `status` is null until it is known, and is read again on return from the system settings. */
export function usePermission(permission: Permission) {
  const { subscribeToForeground } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => void permission.getStatus().then(setStatus);
    readStatus();
    return subscribeToForeground((isForeground) => isForeground && readStatus());
  }, [permission, subscribeToForeground]);

  return { status, requestAccess: () => void permission.requestAccess().then(setStatus) };
}
