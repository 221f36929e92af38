import { useState } from 'react';

/** A set, initially empty, and a function that adds a missing member or removes a present one. */
export function useToggledSet<Member>(): [ReadonlySet<Member>, (member: Member) => void] {
  const [members, setMembers] = useState<ReadonlySet<Member>>(new Set());

  function toggleMember(member: Member): void {
    setMembers((previous) => {
      const toggled = new Set(previous);
      if (!toggled.delete(member)) toggled.add(member);
      return toggled;
    });
  }

  return [members, toggleMember];
}
