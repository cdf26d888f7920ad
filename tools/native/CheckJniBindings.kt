package app.saylight.engine

import java.nio.ByteBuffer
import java.nio.ByteOrder
import kotlin.math.PI
import kotlin.math.abs
import kotlin.math.sin

private const val TONE_AMPLITUDE = 0.1f
private const val TONE_FREQUENCY_HZ = 1_000

/** Calls every external function of [AudioCore] as the app does, and checks the values that JNI transfers. */
fun main() {
    check(AudioCore.startCapture(AudioCore.CAPTURE_SAMPLE_RATE_HZ))
    checkBoostOutput()
    checkChunksAndHistory()
    AudioCore.stopCapture()
    check(AudioCore.readHistory(0).isEmpty()) { "stopCapture left audio in the history." }
}

private fun checkBoostOutput() {
    AudioCore.setBoostParameters(gainDb = 6f, balance = -1f, noiseReduction = false)
    AudioCore.openGate()
    val frames = processOneSecond()
    val leftPeak = frames.filterIndexed { index, _ -> index % 2 == 0 }.maxOf(::abs)
    val rightPeak = frames.filterIndexed { index, _ -> index % 2 == 1 }.maxOf(::abs)
    check(abs(leftPeak - 2 * TONE_AMPLITUDE) < 0.01f) { "Left peak is $leftPeak at 6 dB gain." }
    check(rightPeak < 0.001f) { "Right peak is $rightPeak at balance -1." }

    AudioCore.closeGate()
    check(processOneSecond().all { it == 0f }) { "The closed gate passed audio." }
}

private fun checkChunksAndHistory() {
    val bytes = ByteArray(AudioCore.CHUNK_BYTE_COUNT)
    val chunkSampleCount = bytes.size / Short.SIZE_BYTES
    check(AudioCore.readChunk(bytes) == 0L)
    val startSampleIndex = AudioCore.readChunk(bytes)
    check(startSampleIndex == chunkSampleCount.toLong()) { "The second chunk starts at $startSampleIndex." }

    val samples = ByteBuffer.wrap(bytes).order(ByteOrder.LITTLE_ENDIAN).asShortBuffer()
    val peak = (0 until chunkSampleCount).maxOf { samples[it] } / Short.MAX_VALUE.toFloat()
    check(abs(peak - TONE_AMPLITUDE) < 0.01f) { "Chunk peak is $peak, expected $TONE_AMPLITUDE." }
    check(AudioCore.readHistory(startSampleIndex).contentEquals(bytes)) { "The history differs from the chunk." }
    check(AudioCore.clampToHistory(Int.MAX_VALUE.toLong()) == 2 * startSampleIndex)
}

/** Pushes a tone and returns the last block of the output. */
private fun processOneSecond(): FloatArray {
    val frameCount = AudioCore.BLOCK_FRAME_COUNT
    val tone = FloatArray(frameCount) { TONE_AMPLITUDE * sin(2 * PI * TONE_FREQUENCY_HZ * it / AudioCore.CAPTURE_SAMPLE_RATE_HZ).toFloat() }
    val frames = FloatArray(2 * frameCount)
    repeat(AudioCore.CAPTURE_SAMPLE_RATE_HZ / frameCount) {
        AudioCore.pushInput(tone, frameCount)
        AudioCore.pullOutput(frames, frameCount)
    }
    return frames
}
