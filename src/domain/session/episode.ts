import { advanceCryDetector, INITIAL_CRY_DETECTOR } from '../cry-detector';
import type { CryEpisode, Night } from '../night';
import { MAX_BOOST } from '../settings';
import { MS_PER_SECOND } from '../time';
import type { ActiveSession } from './session-state';
import { startTimerPreset } from './sleep-timer';
import { fadeIn, getCurrentVolume, RAMP_SECONDS, rampToTarget } from './volume';

export type EpisodeOutcome = 'calmed' | 'userStopped' | 'unknown';

function updateRecord(session: ActiveSession, changes: Partial<CryEpisode>): ActiveSession {
	if (!session.episode) return session;
	const record = { ...session.episode.record, ...changes };
	return { ...session, episode: { ...session.episode, record } };
}

export function trackPeakVolume(session: ActiveSession): ActiveSession {
	const volume = Math.round(getCurrentVolume(session));
	const isNewPeak = session.episode && volume > session.episode.record.peakVolume;
	return isNewPeak ? updateRecord(session, { peakVolume: volume }) : session;
}

function openEpisode(session: ActiveSession, night: Night): ActiveSession {
	const { playback, config } = session;
	const record: CryEpisode = {
		id: `${night.id}-${night.episodes.length + 1}`,
		nightId: night.id,
		detectedAt: session.now,
		calmedAt: null,
		calmSeconds: null,
		soundId: config.soundId,
		peakVolume: Math.max(config.volume, Math.round(getCurrentVolume(session))),
		userStopped: false,
	};
	const shouldRestartTimer = playback === 'fading' || playback === 'silent';
	const opened: ActiveSession = {
		...session,
		night: { ...night, episodes: [...night.episodes, record] },
		episode: { record, boostLimit: MAX_BOOST, shouldRestartTimer },
	};
	switch (playback) {
		case 'waiting':
			return startTimerPreset(fadeIn(opened));
		case 'silent':
			return fadeIn(opened);
		case 'fading':
		case 'playing':
			return rampToTarget({ ...opened, playback: 'playing' }, RAMP_SECONDS.rise);
	}
}

function getOutcomeFields(
	session: ActiveSession,
	record: CryEpisode,
	outcome: EpisodeOutcome
): Partial<CryEpisode> {
	if (outcome !== 'calmed') return { userStopped: outcome === 'userStopped' };
	const calmMs = session.now.epochMs - record.detectedAt.epochMs;
	return { calmedAt: session.now, calmSeconds: Math.round(calmMs / MS_PER_SECOND) };
}

/** Resets the detector, logs any open episode with `outcome` and eases the volume back. */
export function closeEpisode(session: ActiveSession, outcome: EpisodeOutcome): ActiveSession {
	const { night, episode } = session;
	if (!night || !episode) return { ...session, detector: INITIAL_CRY_DETECTOR };

	const record = { ...episode.record, ...getOutcomeFields(session, episode.record, outcome) };
	const closed: ActiveSession = {
		...session,
		night: { ...night, episodes: [...night.episodes.slice(0, -1), record] },
		detector: INITIAL_CRY_DETECTOR,
		episode: null,
	};
	if (closed.playback !== 'playing') return closed;
	const settling = rampToTarget(closed, RAMP_SECONDS.settle);
	return episode.shouldRestartTimer ? startTimerPreset(settling) : settling;
}

export function applyCryProbability(session: ActiveSession, probability: number): ActiveSession {
	if (!session.night || session.pausedAt) return session;

	const detector = advanceCryDetector(session.detector, probability, session.config.sensitivity);
	const advanced = { ...session, detector };
	if (!session.episode)
		return detector.isCrying ? openEpisode(advanced, session.night) : advanced;
	if (!detector.isCrying) return closeEpisode(advanced, 'calmed');
	const isCryFrame = detector.quietFrameCount === 0;
	return isCryFrame ? updateRecord(advanced, { soundId: session.config.soundId }) : advanced;
}
