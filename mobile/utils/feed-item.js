/** Returns the review or the question of a FeedItem. */
export const getPost = (item) => item.review ?? item.question;
