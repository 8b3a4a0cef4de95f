import { createServerAddressSchema } from '@/domain/users/serverAddress';
import { DEFAULT_SERVER_URL } from '@/services/api/defaultServer';

export const serverAddressSchema = createServerAddressSchema(DEFAULT_SERVER_URL);
