import { Component } from 'react';

/**
 * A damaged row is found when it is first read, so a screen can fail on it in
 * the render before `phase` leaves `ready`. This boundary absorbs that error
 * until the phase changes, and rethrows any other.
 */
export class CacheDamageBoundary extends Component {
  state = { error: null, phase: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  static getDerivedStateFromProps({ phase }, state) {
    const hasLeftReady = state.phase === 'ready' && phase !== 'ready';
    return { phase, error: hasLeftReady ? null : state.error };
  }

  render() {
    const { children, engine, phase } = this.props;
    const { error } = this.state;
    if (!error) {
      return children;
    }
    if (phase === 'ready' && !engine.hasRows()) {
      return null;
    }
    throw error;
  }
}
