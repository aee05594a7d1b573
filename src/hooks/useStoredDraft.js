import {useEffect, useState} from 'react';
import {useServices} from './useServices';
import {useShop} from './useShop';

/**
 * State for a long list of `lines` being entered, which survives a lock and a
 * restart. `draft` is null while it loads; without stored lines it is `createDraft()`.
 */
export function useStoredDraft(name, createDraft) {
  const {preferences} = useServices();
  const key = `drafts/${name}/${useShop().location.id}`;
  const [emptyDraft] = useState(createDraft);
  const [draft, setDraft] = useState(null);
  const [isResumed, setIsResumed] = useState(false);

  useEffect(() => {
    preferences.getPreference(key).then(storedDraft => {
      const hasLines = storedDraft?.lines.length > 0;
      setIsResumed(hasLines);
      setDraft(hasLines ? storedDraft : emptyDraft);
    });
  }, [preferences, key, emptyDraft]);

  useEffect(() => {
    // An untouched draft is not stored, so it cannot displace the next `createDraft()`.
    if (draft && draft !== emptyDraft) {
      preferences.setPreference(key, draft, {isSilent: true});
    }
  }, [preferences, key, draft, emptyDraft]);

  return {
    draft,
    setDraft,
    isResumed,
    clearDraft: () => preferences.setPreference(key, null, {isSilent: true}),
  };
}
