package app.hushling.audio

import java.nio.ByteBuffer
import java.nio.ByteOrder
import java.util.concurrent.CompletableFuture
import kotlin.math.PI
import kotlin.math.sin
import kotlin.math.sqrt
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

private const val BLOCKS_PER_SECOND = 25
private const val BLOCK_SAMPLE_COUNT = AudioCore.SAMPLE_RATE / BLOCKS_PER_SECOND
private const val TONE_AMPLITUDE = 0.2f
private val TONE_RMS = TONE_AMPLITUDE / sqrt(2f)
private val PINK_NOISE = SoundSettings(soundIndex = 2, tone = 0f, texture = 0.5f)

/** A whole number of periods of 1 kHz, so that repeated blocks form one tone. */
private val TONE_BLOCK =
    FloatArray(BLOCK_SAMPLE_COUNT) { TONE_AMPLITUDE * sin(2 * PI * 1000 * it / AudioCore.SAMPLE_RATE).toFloat() }

private fun calculateRms(samples: FloatArray) = sqrt(samples.map { it * it }.average()).toFloat()

private fun decodeSamples(frame: AudioFrame): FloatArray {
    val buffer = ByteBuffer.wrap(frame.sampleBytes).order(ByteOrder.nativeOrder()).asFloatBuffer()
    return FloatArray(buffer.remaining()).also { buffer.get(it) }
}

private fun AudioCore.renderSeconds(seconds: Int): FloatArray {
    val block = FloatArray(BLOCK_SAMPLE_COUNT)
    repeat(seconds * BLOCKS_PER_SECOND) { renderPlayback(block) }
    return block
}

/** Renders and captures in step, as a phone does, and returns the completed frames. */
private fun AudioCore.captureSeconds(
    seconds: Int,
    block: FloatArray,
): List<AudioFrame> =
    (1..seconds * BLOCKS_PER_SECOND).mapNotNull {
        renderPlayback(FloatArray(BLOCK_SAMPLE_COUNT))
        pushCapture(block, BLOCK_SAMPLE_COUNT)
        readFrame()
    }

private fun runTest(
    title: String,
    body: (AudioCore) -> Unit,
) {
    AudioCore().use(body)
    println("passed: $title")
}

/** Drives the shipped AudioCore.kt through the JNI glue and the C++ core on a desktop JVM. */
fun main() {
    runTest("a new core is silent") { core ->
        core.setSound(PINK_NOISE)
        assertEquals(0f, calculateRms(core.renderSeconds(1)))
    }

    runTest("a ramp moves from its start volume to its target volume") { core ->
        core.setSound(PINK_NOISE)
        core.rampVolume(startVolume = 100f, targetVolume = 0f, durationSeconds = 4f)
        assertTrue(calculateRms(core.renderSeconds(1)) > 0.01f)
        assertEquals(0f, calculateRms(core.renderSeconds(4)), absoluteTolerance = 1e-6f)
    }

    runTest("each rendered second is one tick, without any capture") { core ->
        core.renderSeconds(3)
        assertEquals(3, core.consumeTicks())
        assertEquals(0, core.consumeTicks())
        assertNull(core.readFrame())
    }

    runTest("a captured tone returns as 16,000 floats with its input level") { core ->
        val frame = core.captureSeconds(3, TONE_BLOCK).last()
        val samples = decodeSamples(frame)
        assertEquals(16_000, samples.size)
        assertEquals(TONE_RMS, calculateRms(samples), absoluteTolerance = 0.01f)
        assertEquals(TONE_RMS, frame.inputLevel, absoluteTolerance = 0.01f)
    }

    runTest("samples beyond sampleCount are ignored") { core ->
        val silenceThenTone = FloatArray(BLOCK_SAMPLE_COUNT) + TONE_BLOCK
        assertEquals(0f, core.captureSeconds(2, silenceThenTone).last().inputLevel)
    }

    runTest("a sampleCount beyond the array is rejected") { core ->
        assertFailsWith<IllegalArgumentException> { core.pushCapture(FloatArray(4), 5) }
    }

    runTest("render and capture run on their own threads beside the control calls") { core ->
        val render = CompletableFuture.runAsync({ core.renderSeconds(2) }, { Thread(it).start() })
        val capture =
            CompletableFuture.runAsync(
                { repeat(2 * BLOCKS_PER_SECOND) { core.pushCapture(TONE_BLOCK, BLOCK_SAMPLE_COUNT) } },
                { Thread(it).start() },
            )
        while (!render.isDone) core.setSound(PINK_NOISE)
        CompletableFuture.allOf(render, capture).join()
        assertEquals(2, core.consumeTicks())
        assertNotNull(core.readFrame())
    }

    runTest("a closed core throws instead of touching freed memory") { core ->
        core.close()
        assertFailsWith<IllegalStateException> { core.consumeTicks() }
    }
}
