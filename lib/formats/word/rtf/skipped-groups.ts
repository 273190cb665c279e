/** Groups that are marked as safe to skip, but hold content. */
const READ_GROUPS =
  /^(fldinst|shppict|shpinst|nesttableprops|listtable|listoverridetable|formfield|footnote|ud|do|mmath|moMath(Para)?)$/;
/** Groups without that mark whose text is not content, or repeats it for older readers. */
const SKIPPED_GROUPS = new Set(
  'nonshppict nonesttables shprslt xe tc rxe pn pntxta pntxtb objdata filetbl revtbl template ftnsep ftnsepc aftnsep aftnsepc mmathPr mmathPict'.split(
    ' ',
  ),
);

/** `isSkippable`: the group began with `\*`. */
export const isSkippedGroup = (word: string, isSkippable: boolean) =>
  (isSkippable && !READ_GROUPS.test(word)) || SKIPPED_GROUPS.has(word);
