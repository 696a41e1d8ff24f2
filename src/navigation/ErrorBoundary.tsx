import {Component, type ReactNode} from 'react';

import {ErrorState} from '../components/ErrorState';
import type {CrashReporter} from '../platform/CrashReporter';

interface Props {
    crashReporter: CrashReporter;
    children: ReactNode;
}

interface State {
    error: Error | null;
}

/** Confines a rendering error to one screen and reports it. */
export class ErrorBoundary extends Component<Props, State> {
    state: State = {error: null};

    static getDerivedStateFromError(error: Error): State {
        return {error};
    }

    componentDidCatch(error: Error): void {
        this.props.crashReporter.recordError(error);
    }

    render(): ReactNode {
        const {error} = this.state;
        if (error === null) {
            return this.props.children;
        }
        return <ErrorState error={error} onRetry={() => this.setState({error: null})} />;
    }
}
