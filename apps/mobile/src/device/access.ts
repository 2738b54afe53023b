export type Access = 'granted' | 'denied' | 'unasked';

/** From a permission's status, as Expo's modules and browsers report it. */
export function accessOf({ status }: { status: string }): Access {
  return status === 'granted' || status === 'denied' ? status : 'unasked';
}

export interface Permission {
  /** Never shows a prompt. */
  read(): Promise<Access>;
  ask(): Promise<Access>;
}
