import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that adds an id to a request body. Equal bodies get one id, so a retry after a lost response
 * stores nothing twice. An edited body gets another, because the server ignores a second body with a stored id.
 */
export const useRequestId = () => {
  const [idsByBody] = useState(() => new Map());
  return (body) => {
    const key = JSON.stringify(body);
    if (!idsByBody.has(key)) idsByBody.set(key, randomUUID());
    return { id: idsByBody.get(key), ...body };
  };
};
