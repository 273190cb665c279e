import { Component, type ReactNode } from 'react';

import { reportUnexpectedError } from '@/lib/utils/errors';

interface FailureBoundaryProps {
  children: ReactNode;
  onFailure?: (error: unknown) => void;
}

/** Shows nothing in place of children that throw while rendering. */
export class FailureBoundary extends Component<FailureBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  componentDidCatch(error: unknown) {
    reportUnexpectedError(error);
    this.props.onFailure?.(error);
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
