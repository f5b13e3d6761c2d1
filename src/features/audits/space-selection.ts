/** The space that is open beside the tree, and how the current route changes it. */
export type SpaceSelection = {
  spaceId: string | undefined;
  openSpace: (spaceId: string) => void;
};
