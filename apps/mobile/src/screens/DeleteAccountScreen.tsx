import { DeleteAccount } from '@/features/account/DeleteAccount';

export const DeleteAccountScreen = () => <DeleteAccount />;
