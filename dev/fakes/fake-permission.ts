import type { Permission, PermissionStatus } from '@/platform/device-services';

/** An undetermined permission takes the status `promptAnswer` once it is requested. */
export function createFakePermission(
  initialStatus: PermissionStatus,
  promptAnswer: PermissionStatus = 'granted',
): Permission {
  let status = initialStatus;
  return {
    getStatus: async () => status,
    async requestAccess() {
      if (status === 'undetermined') status = promptAnswer;
      return status;
    },
  };
}
