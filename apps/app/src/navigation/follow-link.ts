import { createContext } from 'react';
import type { Link } from './link';

/** Treats a pasted link as if it had been tapped. */
export const FollowLinkContext = createContext<(link: Link) => void>(() => {});
