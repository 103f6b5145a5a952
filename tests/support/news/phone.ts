import { createPhone } from '../app';

/**
 * A phone whose API stub pages through `phone.lists`, which maps `national` or a department code
 * to its articles and can be changed during a test.
 */
export async function createNewsPhone(lists, options = {}) {
  const routes = {
    'GET /news': ({ query }, response) => {
      const articles = lists[query.departmentCode ?? query.scope] ?? [];
      const offset = articles.findIndex(({ id }) => id === query.beforeId) + 1;
      response.json(articles.slice(offset, offset + Number(query.limit)));
    },
  };
  return { ...(await createPhone({ routes, ...options })), lists };
}
