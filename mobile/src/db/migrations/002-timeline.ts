// The timeline of all Tabs reads pages by date alone.
export const createTimelineIndex = `
CREATE INDEX pagesByDate ON pages (date, sortOrder, id, tabId) WHERE deletedAt IS NULL;
`;
