import { getStateFromPath } from '@react-navigation/native';

const BASE_PATH = 'app';

/** The `token` of a mailed link, and the address that it leads to `next`. */
export const readPasswordLink = (url) => {
  const query = new URLSearchParams(url.match(/\/set-password\?([^#]*)/)?.[1] ?? '');
  return { token: query.get('token'), next: query.get('next') };
};

export const linkingFor = (routes) => ({
  prefixes: ['muniment://'],
  config: {
    path: BASE_PATH,
    screens: Object.fromEntries(routes.map(({ name, path }) => [name, path])),
  },
  getStateFromPath: (path, config) => {
    const { next } = readPasswordLink(path);
    return getStateFromPath(next ? `/${BASE_PATH}/${next}` : path, config);
  },
});
