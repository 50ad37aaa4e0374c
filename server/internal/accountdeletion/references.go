package accountdeletion

// policy is what deletion does with the rows that reference the user.
type policy int

const (
	deleteAlways policy = iota
	// deleteWithPosts rows stay, with no author, unless the user asks to delete the posts.
	deleteWithPosts
	// clearColumn rows stay, and releasePlaces sets the column to NULL.
	clearColumn
	// keep rows stay and reference the anonymized user.
	keep
)

type userReference struct {
	table  string
	column string
	policy policy
}

// userReferences lists every foreign key to users. A test fails when a migration adds one that is absent.
var userReferences = []userReference{
	{"sessions", "user_id", deleteAlways},
	{"blocks", "user_id", deleteAlways},
	{"blocks", "blocked_user_id", deleteAlways},
	{"saved_places", "user_id", deleteAlways},
	{"notifications", "user_id", deleteAlways},
	{"claims", "user_id", deleteAlways},
	{"guide_messages", "user_id", deleteAlways},

	{"reviews", "author_id", deleteWithPosts},
	{"answers", "author_id", deleteWithPosts},
	{"questions", "author_id", deleteWithPosts},

	{"places", "owner_id", clearColumn},

	// An upload lives as long as the review, listing or claim that it is attached to.
	{"media", "uploader_id", keep},
	// Moderators still need the evidence and the record of their decisions.
	{"reports", "reporter_id", keep},
	{"suggestions", "author_id", keep},
	{"corrections", "author_id", keep},
	{"moderation_actions", "moderator_id", keep},
	{"moderation_actions", "user_id", keep},
}
