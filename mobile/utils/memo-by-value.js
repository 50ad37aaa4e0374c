import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

const hasEqualValues = (previous, next) => replaceEqualDeep(previous, next) === previous;

/**
 * `memo` that compares props by value, for the rows of a list. A refetch keeps an unchanged item's
 * identity only if its index is the same, so one new item at the top would render every row again.
 */
export const memoByValue = (Component) => memo(Component, hasEqualValues);
