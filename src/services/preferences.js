/** Settings of this device, stored as JSON outside the database. They never sync. */
export function createPreferencesService({keyValueStorage}, changes) {
  return {
    async getPreference(key, defaultValue = null) {
      return JSON.parse(await keyValueStorage.getItem(key)) ?? defaultValue;
    },

    /** `isSilent` skips the refresh of screens, for frequent writes such as the cart. */
    async setPreference(key, value, {isSilent = false} = {}) {
      await keyValueStorage.setItem(key, JSON.stringify(value));
      if (!isSilent) {
        changes.emit({origin: 'device'});
      }
    },
  };
}
