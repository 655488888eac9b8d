import { interruptKilledNight, type Night } from '../../domain/night';
import { rankSounds } from '../../domain/ranking';
import type { Timestamp } from '../../domain/time';
import type { Repository } from '../ports/repository';
import type { AppStore } from '../state/app-state';
import type { WriteQueue } from './write-queue';

export class DiaryService {
	constructor(
		private readonly store: AppStore,
		private readonly repository: Repository,
		private readonly writeQueue: WriteQueue
	) {}

	async loadDiary(): Promise<void> {
		try {
			const storedNights = await this.repository.loadNights();
			// A Night that started while storage was being read is newer in memory.
			this.publishNights([...storedNights, ...this.store.getState().nights]);
			await this.recoverInterruptedNight();
			this.store.update({ diaryStatus: 'loaded' });
		} catch {
			this.store.update({ diaryStatus: 'failed' });
		}
	}

	/** Ends any Night that a killed process left active. It never touches the running Night. */
	async recoverInterruptedNight(): Promise<void> {
		const { nights, session } = this.store.getState();
		const runningNightId = session.kind === 'active' ? session.night?.id : undefined;
		for (const night of nights) {
			if (night.status !== 'active' || night.id === runningNightId) continue;
			this.saveNight(
				interruptKilledNight(night, await this.repository.loadHeartbeat(night.id))
			);
		}
	}

	saveNight(night: Night): void {
		this.writeQueue.enqueue(`night:${night.id}`, () => this.repository.saveNight(night));
		this.publishNights([...this.store.getState().nights, night]);
	}

	saveHeartbeat(nightId: string, timestamp: Timestamp): void {
		this.writeQueue.enqueue('heartbeat', () =>
			this.repository.saveHeartbeat(nightId, timestamp)
		);
	}

	/** Of two Nights with the same id, the later one in `candidates` is kept. */
	private publishNights(candidates: readonly Night[]): void {
		const nightsById = new Map(candidates.map((night) => [night.id, night]));
		const nights = [...nightsById.values()].sort(
			(left, right) => right.startedAt.epochMs - left.startedAt.epochMs
		);
		this.store.update({ nights, ranking: rankSounds(nights) });
	}
}
