import { ApiError } from './api-error';
import { removeClip } from './clip-service';
import { deleteAnswer, deleteQuestion } from './question-service';
import { deleteReview } from './review-service';

const createRefusingClient = (status) => ({ delete: () => Promise.reject(new ApiError(status)) });

describe.each(Object.entries({ deleteReview, deleteQuestion, deleteAnswer, removeClip }))(
  '%s',
  (_, deleteItem) => {
    it('succeeds when an earlier attempt has already deleted the item', async () => {
      await expect(deleteItem(createRefusingClient(404), 'item-1')).resolves.toBeUndefined();
    });

    it('rejects when the request gets no response', async () => {
      await expect(deleteItem(createRefusingClient(0), 'item-1')).rejects.toMatchObject({ isOffline: true });
    });
  },
);
