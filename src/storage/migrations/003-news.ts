export const createNewsTables = ``;
