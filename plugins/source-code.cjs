const { CodeGenerator } = require('expo/config-plugins');

/** Inserts `source` below the line of a Swift or Kotlin file that matches `anchor`, or throws. */
function insertSource(mod, { tag, anchor, source }) {
  mod.modResults.contents = CodeGenerator.mergeContents({
    tag,
    anchor,
    src: mod.modResults.contents,
    newSrc: source,
    offset: 1,
    comment: '//',
  }).contents;
  return mod;
}

module.exports = { insertSource };
