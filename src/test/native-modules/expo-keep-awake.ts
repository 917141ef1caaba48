export const activateKeepAwakeAsync = jest.fn(async () => undefined);
export const deactivateKeepAwake = jest.fn(async () => undefined);
