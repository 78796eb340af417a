import { Component } from 'react';

import { FatalErrorScreen } from './FatalErrorScreen';

/** Replaces its children with an error screen when one of them throws during rendering. */
export class RenderErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error) {
      return <FatalErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
    }
    return this.props.children;
  }
}
