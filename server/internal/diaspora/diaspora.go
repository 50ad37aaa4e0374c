// Package diaspora holds the published counts of Ethiopians who live abroad.
package diaspora

import _ "embed" // for Table

// Table is the JSON body of GET /diaspora. `npm run generate` copies the file into the app's bundle.
// Its Amharic names are model-labelled, those of countries after CLDR.
//
//go:embed diaspora.json
var Table []byte
