import type { ConfigContext } from 'expo/config';

/** Only the web export sets WEB_BASE_PATH; a base path would also move the assets of the phone builds. */
export default function configureApp({ config }: ConfigContext) {
  return { ...config, experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_PATH } };
}
